import { CardList } from './Card';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/** A sheet of `actions`, each `{title, subtitle, icon, isDestructive, onPress}`. */
export function ActionSheet({ actions, ...sheetProps }) {
  return (
    <Sheet {...sheetProps}>
      <CardList>
        {actions.map(({ onPress, ...rowProps }) => (
          <ListRow
            key={rowProps.title}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
            {...rowProps}
          />
        ))}
      </CardList>
    </Sheet>
  );
}
