import { join } from 'node:path';
import type { Entity } from '@millwright/domain';
import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router, type Href } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { emailOf, password } from '../../../../domain/test/support/plant';
import { server } from './server';

type Name = string | RegExp;

configure({ asyncUtilTimeout: 30_000 });

/** Text outside a `Text` is harmless in a browser and in Jest, and an error on a phone. */
function strayText(node: any): string[] {
  if (typeof node === 'string') return [node];
  if (!node || node.type === 'Text') return [];
  return (Array.isArray(node) ? node : (node.children ?? [])).flatMap(strayText);
}

export async function sees(text: Name) {
  await screen.findAllByText(text);
  expect(strayText(screen.toJSON())).toEqual([]);
}

export async function press(name: Name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function type(label: Name, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function open(path: string) {
  act(() => router.push(path as Href));
}

export async function showBarcode(data: string) {
  const camera = await screen.findByTestId('camera');
  camera.props.onBarcodeScanned({ data });
}

/** Waits until the server's records of one kind match. */
export const serverHolds = (entity: Entity, records: object[]) =>
  waitFor(async () => expect(await server.all(entity)).toMatchObject(records));

export const serverHoldsOne = (entity: Entity, record: object) =>
  waitFor(async () => expect(await server.all(entity)).toContainEqual(expect.objectContaining(record)));

/** Starts the real app against a fresh server, and signs in through its screens. */
export async function signIn(userId: string) {
  const address = await server.restart();
  renderRouter(join(__dirname, '../../../app'));
  await type('E-mail', emailOf(userId));
  await type('Password', password);
  await type('Server address', address);
  await press('Sign in');
  await press('Use fingerprint');
  await sees(/^Good /);
}
