export const FORECAST_SCHEMA = '';
