import licenses from '../../../assets/licenses.json';

export type LicenseId = keyof typeof licenses;

interface License {
  name: string;
  /** The bundled third-party works that the license covers. */
  works: readonly { name: string; copyright: string }[];
  paragraphs: readonly string[];
}

/** By SPDX identifier. Legal text is never translated, so it is not in the locale files. */
export const LICENSES: Record<LicenseId, License> = licenses;
export const LICENSE_IDS = Object.keys(licenses) as LicenseId[];
