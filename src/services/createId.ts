import uuid from 'react-native-uuid';

/** Returns a lowercase version 4 UUID, the form that GEM's database expects. */
export function createId(): string {
  return uuid.v4();
}
