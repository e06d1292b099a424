import { useOnline } from '@concierge/device';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { router } from 'expo-router';
import { IconButton } from './button';

/** A list's create action, disabled offline: for an empty state's `action`, and spread on `AddButton`. */
export function useAddAction(label: string, link: string) {
  return { label, disabled: !useOnline(), onPress: () => router.navigate(link) };
}

export function AddButton(action: ReturnType<typeof useAddAction>) {
  return <IconButton icon={faPlus} {...action} />;
}
