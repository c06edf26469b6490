import { createRulesClients, expectDenied, writeServerDocument } from './rulesEnvironment';

/** Asserts that no client can access the document. `{userId}` in the path is the caller's id. */
export async function expectServerOnly(pathTemplate) {
  const { userId, ...clients } = createRulesClients();
  const path = pathTemplate.replaceAll('{userId}', userId);
  const data = { userId, link: { userId, role: 'cardholder' } };
  await writeServerDocument(path, data);
  for (const client of Object.values(clients)) {
    const reference = client.doc(path);
    await expectDenied(reference.get());
    await expectDenied(reference.parent.add(data));
    await expectDenied(reference.update(data));
    await expectDenied(reference.delete());
  }
}
