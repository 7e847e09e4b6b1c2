interface CopticMonth {
  name: string;
  /** Fits a month cell. */
  shortName: string;
  bohairicName: string;
  /** Other transliterations and the Arabic names, for search. */
  spellings: string[];
}

export const COPTIC_MONTHS: readonly CopticMonth[] = [
  {
    name: 'Thoout',
    shortName: 'Tho.',
    bohairicName: 'Ⲑⲱⲟⲩⲧ',
    spellings: ['Tout', 'Thout', 'Tut', 'Toot', 'Thoth', 'توت'],
  },
  {
    name: 'Paope',
    shortName: 'Paope',
    bohairicName: 'Ⲡⲁⲟⲡⲓ',
    spellings: ['Baba', 'Babah', 'Paopi', 'Phaophi', 'بابة', 'بابه'],
  },
  {
    name: 'Hathor',
    shortName: 'Hath.',
    bohairicName: 'Ⲁⲑⲱⲣ',
    spellings: ['Hator', 'Hatour', 'Hatur', 'Hatoor', 'Athor', 'هاتور'],
  },
  {
    name: 'Koiahk',
    shortName: 'Koia.',
    bohairicName: 'Ⲭⲟⲓⲁⲕ',
    spellings: ['Kiahk', 'Koiak', 'Kiyahk', 'Kiakh', 'Khoiak', 'Choiak', 'كياك', 'كيهك'],
  },
  {
    name: 'Tobe',
    shortName: 'Tobe',
    bohairicName: 'Ⲧⲱⲃⲓ',
    spellings: ['Toba', 'Tobi', 'Touba', 'Toubah', 'Tuba', 'Tubah', 'Tooba', 'طوبه', 'طوبة'],
  },
  {
    name: 'Meshir',
    shortName: 'Mesh.',
    bohairicName: 'Ⲙⲉϣⲓⲣ',
    spellings: ['Amshir', 'Amsheer', 'Mshir', 'Mechir', 'امشير', 'أمشير'],
  },
  {
    name: 'Paremhotep',
    shortName: 'Pare.',
    bohairicName: 'Ⲡⲁⲣⲉⲙϩⲁⲧ',
    spellings: ['Baramhat', 'Paremhat', 'Paramhat', 'Phamenoth', 'برمهات'],
  },
  {
    name: 'Parmoute',
    shortName: 'Parm.',
    bohairicName: 'Ⲫⲁⲣⲙⲟⲩⲑⲓ',
    spellings: [
      'Baramouda',
      'Baramoudah',
      'Baramudah',
      'Barmouda',
      'Parmouti',
      'Pharmouthi',
      'برموده',
      'برمودة',
    ],
  },
  {
    name: 'Pashons',
    shortName: 'Pash.',
    bohairicName: 'Ⲡⲁϣⲟⲛⲥ',
    spellings: ['Bashans', 'Bashons', 'Pashans', 'Pachon', 'بشنس'],
  },
  {
    name: 'Paone',
    shortName: 'Paone',
    bohairicName: 'Ⲡⲁⲱⲛⲓ',
    spellings: ['Paona', 'Paoni', 'Baona', 'Baouna', 'Baounah', 'Baunah', 'بؤونه', 'بؤونة'],
  },
  {
    name: 'Epip',
    shortName: 'Epip',
    bohairicName: 'Ⲉⲡⲏⲡ',
    spellings: ['Epep', 'Abib', 'Abeeb', 'Apip', 'ابيب', 'أبيب'],
  },
  {
    name: 'Mesore',
    shortName: 'Meso.',
    bohairicName: 'Ⲙⲉⲥⲱⲣⲏ',
    spellings: ['Mesra', 'Misra', 'Mesori', 'مسري', 'مسرى'],
  },
  {
    name: 'Nasie',
    shortName: 'Nasie',
    bohairicName: 'Ⲡⲓⲕⲟⲩϫⲓ ⲛ̀ⲁ̀ⲃⲟⲧ',
    spellings: [
      'Little Month',
      'Pi Kogi Enavot',
      'Nasi',
      'Nesi',
      'El-Nasi',
      'Epagomenai',
      'نسيء',
      'النسيء',
    ],
  },
];

/** `month` is 1 to 13. */
export function getCopticMonth(month: number): CopticMonth {
  return COPTIC_MONTHS[month - 1];
}
