const WEBSITE_URL = 'https://braidlight.example';

export const SUPPORT_URLS = {
  help: `${WEBSITE_URL}/help`,
  problemReport: `${WEBSITE_URL}/report`
} as const;

/** The source and the license of the hall measurements. */
export const HALL_URLS = {
  sourceUrl: 'https://github.com/APL-Huddersfield/MAIR-Library-and-Renderer',
  licenseUrl: 'https://creativecommons.org/licenses/by/4.0/'
} as const;
