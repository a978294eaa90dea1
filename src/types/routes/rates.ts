export interface RateRoutes {
  ExchangeRates: undefined;
}
