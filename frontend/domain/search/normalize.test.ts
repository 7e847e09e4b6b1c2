import { normalizeSearchText } from './normalize';

test.each([
  ['  Dentist \n VISIT\u00a0', 'dentist visit'],
  ['Crème Brûlée', 'creme brulee'],
  ['Cafe\u0301', 'cafe'],
  ['İSTANBUL Straße Søren', 'istanbul strasse soren'],
  ['St Mary’s “hall” 9–10', 'st mary\'s "hall" 9-10'],
  ['قُدَّاس', 'قداس'],
  ['قـــداس', 'قداس'],
  ['أ إ آ ٱ', 'ا ا ا ا'],
  ['كنيسة بيشوى', 'كنيسه بيشوي'],
  ['\u200fغرفة ٢٥', 'غرفه 25'],
  ['Ⲡⲓⲕⲟⲩϫⲓ ⲛ̀ⲁ̀ⲃⲟⲧ', 'ⲡⲓⲕⲟⲩϫⲓ ⲛⲁⲃⲟⲧ'],
  ['ΆΓΙΟΣ', 'αγιοσ'],
])('%j normalizes to %j', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});
