import { formatQuotation } from './quotation';

test.each([
  ['a plain sentence is enclosed', 'They went home.', '“They went home.”'],
  ['a clause becomes a sentence', 'and they went home:', '“And they went home.”'],
  ['a speech that continues is closed', '“Go home;', '“Go home.”'],
  ['a speech that began earlier is opened', 'Will you go?”', '“Will you go?”'],
  ['a whole speech is not enclosed twice', '“Go home!”', '“Go home!”'],
  ['an inner speech takes single marks', 'He said, “Go home,', '“He said, ‘Go home.’”'],
  ['a speech can end within the verse', 'Go home.” They went.', '“‘Go home.’ They went.”'],
  ['a third level takes double marks', 'He said, “Say, ‘Go.’\u00a0”', '“He said, ‘Say, “Go.”’”'],
  ['apostrophes are kept', 'Don’t take the guests’ seats.”', '“Don’t take the guests’ seats.”'],
  ['lines of poetry are joined', 'They rose,\nand went.', '“They rose, and went.”'],
])('%s', (_description, verse, expected) => {
  expect(formatQuotation(verse)).toBe(expected);
});
