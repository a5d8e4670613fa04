import enCommon from './en.json';
import en_platform from './parts/platform.en.json';
import en_calendar from './parts/calendar.en.json';
import en_clients from './parts/clients.en.json';
import en_earnings from './parts/earnings.en.json';
import en_venues from './parts/venues.en.json';
import en_premium from './parts/premium.en.json';
import en_transfer from './parts/transfer.en.json';
import jaCommon from './ja.json';
import ja_platform from './parts/platform.ja.json';
import ja_calendar from './parts/calendar.ja.json';
import ja_clients from './parts/clients.ja.json';
import ja_earnings from './parts/earnings.ja.json';
import ja_venues from './parts/venues.ja.json';
import ja_premium from './parts/premium.ja.json';
import ja_transfer from './parts/transfer.ja.json';
export const en = {
  ...enCommon,
  ...en_platform,
  ...en_calendar,
  ...en_clients,
  ...en_earnings,
  ...en_venues,
  ...en_premium,
  ...en_transfer,
};
export const ja = {
  ...jaCommon,
  ...ja_platform,
  ...ja_calendar,
  ...ja_clients,
  ...ja_earnings,
  ...ja_venues,
  ...ja_premium,
  ...ja_transfer,
};
