import { styled, View } from '@tamagui/core';

export const Column = styled(View, { minWidth: 0 });

export const Row = styled(View, { flexDirection: 'row', alignItems: 'center', minWidth: 0 });

export const Card = styled(View, { backgroundColor: 'card', borderRadius: 'surface', padding: 'margin' });
