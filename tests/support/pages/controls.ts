import {screen} from '@testing-library/react-native';
import type {ReactTestInstance} from 'react-test-renderer';
import {i18n} from '@/i18n/i18n';
import {user} from '../user';

type AccessibleName = string | RegExp;

async function pressControl(role: string, name: AccessibleName) {
  await user.press(await screen.findByRole(role, {name}));
}

export const pressButton = (name: AccessibleName) => pressControl('button', name);
export const chooseRadio = (name: AccessibleName) => pressControl('radio', name);
export const openTab = (name: AccessibleName) => pressControl('tab', name);
export const goBack = () => pressButton(i18n.t('common.back'));

export async function toggleSwitch(name: AccessibleName) {
  await user.toggleSwitch(await screen.findByRole('switch', {name}));
}

export function getAccessibleName({props}: ReactTestInstance): string {
  return props.accessibilityLabel ?? props['aria-label'];
}
