export type QuoteRouteParams = { Quotes: undefined; CardStudio: { quoteId: string } };
