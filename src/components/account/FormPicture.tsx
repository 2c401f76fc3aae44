import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Illustration } from '@/components/common/Illustration';
import type { IllustrationName } from '@/constants/illustrations';
import { useHasRoomForPicture } from '@/hooks/useHasRoomForPicture';

export function FormPicture({ name }: { name: IllustrationName }): ReactNode {
  return <Illustration name={name} width={useHasRoomForPicture() ? 256 : 152} style={styles.picture} />;
}

const styles = StyleSheet.create({
  picture: { alignSelf: 'center' },
});
