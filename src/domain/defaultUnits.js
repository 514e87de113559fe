// Regions whose glucose meters usually read in mg/dL.
const MG_PER_DL_REGION_CODES =
  'AE AR AT BE BR CL CO CY DE DZ EC EG ES FR GR ID IL IN IR IT JO JP KR LB LU MX PE PH PK PL PR PT RO SA TH TN TR TW US UY VE'.split(
    ' ',
  );

export function getDefaultUnits({ regionCode }) {
  const isUnitedStates = regionCode === 'US';
  return {
    weightUnit: isUnitedStates ? 'lb' : 'kg',
    glucoseUnit: MG_PER_DL_REGION_CODES.includes(regionCode) ? 'mgdL' : 'mmolL',
    temperatureUnit: isUnitedStates ? 'fahrenheit' : 'celsius',
  };
}
