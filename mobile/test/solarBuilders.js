export function buildSolarSettings(values) {
  return {
    regions: [
      {name: 'Sydney', dailyYieldKwhPerKw: 3.9, rebatePerKw: 20000},
      {name: 'Perth', dailyYieldKwhPerKw: 4.4, rebatePerKw: 0},
    ],
    importTariff: 34,
    exportTariff: 5,
    pricePerKw: 110000,
    taxPercent: 10,
    version: 1,
    ...values,
  };
}

export function buildProposal({deal, ...values}) {
  return {
    id: deal.id,
    dealId: deal.id,
    lines: [{description: 'Halo 440', quantity: 10, unitPrice: 18500}],
    discount: 0,
    rebate: 0,
    taxPercent: 10,
    expiresOn: '2099-03-15',
    estimate: null,
    updatedAt: deal.updatedAt,
    ...values,
  };
}
