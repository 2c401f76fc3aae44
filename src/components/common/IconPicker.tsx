import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CatalogueIcon } from '@/constants/icons';
import { useDesignTokens } from '@/context/AppearanceContext';
import { radius } from '@/theme/radius';

import { Grid } from './Grid';
import { Icon } from './Icon';
import { Section } from './Section';
import { Touchable } from './Touchable';

interface IconPickerProps {
  icons: readonly CatalogueIcon[];
  value: string;
  onChange: (iconName: string) => void;
}

export function IconPicker({ icons, value, onChange }: IconPickerProps): ReactNode {
  const { colors, accents } = useDesignTokens();

  return (
    <Section title="Icon">
      <Grid role="radiogroup" aria-label="Icon" columnCount={6}>
        {icons.map(({ name, label, accent }) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={label}
            aria-checked={name === value}
            onPress={() => onChange(name)}
            style={[
              styles.tile,
              {
                backgroundColor: accents[accent].tint,
                borderColor: name === value ? colors.primary : accents[accent].tint,
              },
            ]}
          >
            <Icon name={name} size={28} accent={accent} />
          </Touchable>
        ))}
      </Grid>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: { height: 52, alignItems: 'center', justifyContent: 'center', borderWidth: 2, borderRadius: radius.md },
});
