import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { matchesQuery } from '../../utils';
import { SearchField } from '../forms/SearchField';
import { ListRow } from '../lists/ListRow';
import { AppText } from '../ui/AppText';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { Overlay, type OverlayProps } from './Overlay';
import { SheetPanel } from './SheetPanel';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
  /** A heading shared by consecutive options. */
  group?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface PanelProps<Value> {
  title: string;
  options: readonly SheetOption<Value>[];
  /** Omit it for a menu of actions, which has no current choice. */
  selectedValue?: Value;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
  onClose: () => void;
  /** Adds a search field with this label. */
  searchLabel?: string;
  /** Content below the options. */
  footer?: ReactNode;
}

type OptionValue = string | number | null;

function OptionPanel<Value extends OptionValue>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
  searchLabel,
  footer,
}: PanelProps<Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const isMenu = selectedValue === undefined;
  const matchingOptions = options.filter(({ label, description = '' }) =>
    matchesQuery(`${label} ${description}`, query),
  );

  function renderOption(option: SheetOption<Value>, index: number) {
    const isSelected = option.value === selectedValue;
    const startsGroup =
      option.group !== undefined &&
      option.group !== matchingOptions[index - 1]?.group;
    return (
      <Fragment key={`${option.group}/${option.value}`}>
        {startsGroup ? (
          <AppText
            role="heading"
            variant="secondaryStrong"
            color="textSecondary"
            style={styles.group}
          >
            {option.group}
          </AppText>
        ) : (
          index > 0 && <Divider />
        )}
        <ListRow
          role={isMenu ? 'button' : 'radio'}
          aria-checked={isMenu ? undefined : isSelected}
          title={option.label}
          titleColor={option.isDestructive ? 'negative' : 'text'}
          subtitle={option.description}
          leading={option.leading}
          trailing={
            isSelected && (
              <Icon name="checkmark-circle" size={22} color="primary" />
            )
          }
          hasChevron={false}
          isDisabled={option.isDisabled}
          onPress={() => {
            onClose();
            onSelect(option.value);
          }}
        />
      </Fragment>
    );
  }

  return (
    <SheetPanel
      title={title}
      onClose={onClose}
      isTall={searchLabel !== undefined}
      pinnedContent={
        searchLabel !== undefined && (
          <SearchField
            label={searchLabel}
            value={query}
            onChangeText={setQuery}
          />
        )
      }
    >
      <View>{matchingOptions.map(renderOption)}</View>
      {query !== '' && matchingOptions.length === 0 && (
        <AppText color="textSecondary" align="center">
          {t('common.noMatches')}
        </AppText>
      )}
      {footer}
    </SheetPanel>
  );
}

export function OptionSheet<Value extends OptionValue>({
  isOpen,
  ...panelProps
}: OverlayProps & PanelProps<Value>) {
  return (
    <Overlay isOpen={isOpen} onClose={panelProps.onClose}>
      <OptionPanel {...panelProps} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  group: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});
