import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';

import { getVerdict } from '../support/rules';

function repeatCondition(condition) {
  return Array(20).fill(condition).join(' && ');
}

test('a rule that exceeds the expression limit is not counted as a denial', async () => {
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId: 'demo-nofri-limit',
    firestore: {
      rules: `service cloud.firestore {
        function isOne() { return ${repeatCondition('request.resource.data.value == 1')}; }
        match /databases/{database}/documents/items/{id} {
          allow create: if ${repeatCondition('isOne()')};
        }
      }`,
    },
  });
  const database = environment.unauthenticatedContext().firestore();

  const verdict = await getVerdict(setDoc(doc(database, 'items/first'), { value: 1 }));
  await environment.cleanup();

  expect(verdict).toBe('expressionLimit');
});
