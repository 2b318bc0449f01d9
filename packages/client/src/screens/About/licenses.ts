import licenses from '../../../assets/licenses.json';
import packageNotices from '../../../assets/packageNotices.json';

export type LicenseId = keyof typeof licenses;

interface LicensedWork {
  name: string;
  copyright: string;
}

interface License {
  name: string;
  /** The fonts, icons, native libraries and copyright lines that `npm run generate:licenses` cannot find. */
  works: readonly LicensedWork[];
  paragraphs: readonly string[];
}

/** By SPDX identifier. Legal text is never translated, so it is not in the locale files. */
export const LICENSES: Record<LicenseId, License> = licenses;
export const LICENSE_IDS = Object.keys(licenses) as LicenseId[];

/** Returns the bundled npm packages under a license. */
export function getLicensedPackages(licenseId: LicenseId): LicensedWork[] {
  return packageNotices.filter(({ license }) => license === licenseId);
}
