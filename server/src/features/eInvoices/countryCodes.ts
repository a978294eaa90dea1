const ISO_3166_CODES = `
  AD AE AF AG AI AL AM AO AQ AR AS AT AU AW AX AZ BA BB BD BE BF BG BH BI BJ BL BM BN BO BQ
  BR BS BT BV BW BY BZ CA CC CD CF CG CH CI CK CL CM CN CO CR CU CV CW CX CY CZ DE DJ DK DM
  DO DZ EC EE EG EH ER ES ET FI FJ FK FM FO FR GA GB GD GE GF GG GH GI GL GM GN GP GQ GR GS
  GT GU GW GY HK HM HN HR HT HU ID IE IL IM IN IO IQ IR IS IT JE JM JO JP KE KG KH KI KM KN
  KP KR KW KY KZ LA LB LC LI LK LR LS LT LU LV LY MA MC MD ME MF MG MH MK ML MM MN MO MP MQ
  MR MS MT MU MV MW MX MY MZ NA NC NE NF NG NI NL NO NP NR NU NZ OM PA PE PF PG PH PK PL PM
  PN PR PS PT PW PY QA RE RO RS RU RW SA SB SC SD SE SG SH SI SJ SK SL SM SN SO SR SS ST SV
  SX SY SZ TC TD TF TG TH TJ TK TL TM TN TO TR TT TV TW TZ UA UG UM US UY UZ VA VC VE VG VI
  VN VU WF WS YE YT ZA ZM ZW`;

// EN 16931 adds 1A for Kosovo and XI for Northern Ireland.
const COUNTRY_CODES = new Set([...ISO_3166_CODES.trim().split(/\s+/), '1A', 'XI']);

/** The standard's code for `country`, or undefined when it has none. */
export function findCountryCode(country: string | null): string | undefined {
  const code = country === 'XK' ? '1A' : country;
  return code !== null && COUNTRY_CODES.has(code) ? code : undefined;
}

/** `vatId` without spaces, or undefined when it lacks the country prefix that BR-CO-09 requires. */
export function findPrefixedVatId(vatId: string | null): string | undefined {
  const compactId = (vatId ?? '').replace(/\s/g, '').toUpperCase();
  const prefix = compactId.slice(0, 2);
  // Greek VAT identifiers start with EL instead of GR.
  return COUNTRY_CODES.has(prefix) || prefix === 'EL' ? compactId : undefined;
}
