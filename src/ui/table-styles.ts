import { makeStyles } from './theme';
import { space } from './tokens';

/** A line of a table with a name and two figures. In large text the name takes a line of its own. */
export const useTableStyles = makeStyles((_, fontScale) => ({
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: space.sm },
  name: { flexGrow: 1, flexBasis: fontScale > 1.15 ? '100%' : 64 },
  figure: { minWidth: fontScale > 1.15 ? '46%' : '32%', textAlign: 'right' },
}));
