import {randomUUID} from 'node:crypto';
import {validate, version} from 'uuid';
import {createIdGenerator} from '../../src/utils/ids';

const TIME = 1800000000000;

const createIds = (count, getTime) =>
  Array.from({length: count}, createIdGenerator(randomUUID, getTime));

test('an id is a version 7 UUID', () => {
  const [id] = createIds(1);
  expect([validate(id), version(id)]).toEqual([true, 7]);
});

test('ids ascend within and across milliseconds', () => {
  let callCount = 0;
  const ids = createIds(1000, () => TIME + Math.floor(callCount++ / 300));
  expect(ids).toEqual([...ids].sort());
});

test('ids stay unique when one millisecond exhausts the counter', () => {
  expect(new Set(createIds(10000, () => TIME)).size).toBe(10000);
});

test('ids stay unique when the clock goes back', () => {
  let callCount = 0;
  const ids = createIds(100, () => TIME + (callCount++ % 2));
  expect(new Set(ids).size).toBe(100);
});

test('two devices create different ids in the same millisecond', () => {
  expect(createIds(1, () => TIME)).not.toEqual(createIds(1, () => TIME));
});
