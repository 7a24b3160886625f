// The default metadata accepts a number that is a digit short.
import {
  formatIncompletePhoneNumber,
  parseIncompletePhoneNumber,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js/max';

function parse(typed: string): PhoneNumber | undefined {
  const phone = parsePhoneNumberFromString(typed.trim(), { defaultCountry: 'RU', extract: false });
  return phone?.isValid() && !phone.ext ? phone : undefined;
}

/** Any real number, however it is written, in E.164. */
export function readPhone(typed: string): string | null {
  return parse(typed)?.number ?? null;
}

/** The only kind of number that we send SMS to. */
export function readRussianMobile(typed: string): string | null {
  const phone = parse(typed);
  return phone?.country === 'RU' && phone.getType() === 'MOBILE' ? phone.number : null;
}

/** `+7 900 000-00-01`, from a stored number or from as much of one as has been typed. */
export function formatPhone(phone: string): string {
  const international = parseIncompletePhoneNumber(phone).replace(/^([78]|(?=\d))/, '+7');
  return formatIncompletePhoneNumber(international)
    .replace(/^(\+7 \d+ \d+) /, '$1-')
    .replace(/(-\d+) /, '$1-');
}
