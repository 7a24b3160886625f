import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { isValidElement, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { PagedQuery } from '../../hooks/requests';
import { makeStyles, useTheme } from '../../theme';
import { Button } from '../controls/Button';
import { SectionTitle } from '../layout/SectionTitle';
import { Stack } from '../layout/Stack';
import { usePageMargins } from '../page/usePageMargins';
import { usePullToRefresh } from '../page/usePullToRefresh';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { NotLoaded, type Loadable } from './Loaded';

type Paging = 'hasNextPage' | 'fetchNextPage' | 'isFetchingNextPage' | 'isFetchNextPageError';

/** From `usePages`, or from `useRead` for a list that comes whole. */
type ListQuery<Item> = Loadable<readonly Item[]> & Partial<Pick<PagedQuery<unknown>, Paging>>;

function NextPage({ query }: { query: ListQuery<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return <ActivityIndicator color={colors.primary} aria-label={t('common.loading')} />;
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <Button
      variant="secondary"
      label={t('common.showMore')}
      onPress={() => query.fetchNextPage?.()}
    />
  );
}

interface PagedListProps<Item> {
  query: ListQuery<Item>;
  /** Shown in place of the query's own items, when the screen sorts or filters them. */
  items?: readonly Item[];
  /** Needed only for items that have no `id`. */
  keyOf?: (item: Item) => string;
  row: (item: Item, index: number) => ReactNode;
  /** A title stands above each run of items for which this gives the same words. */
  sectionOf?: (item: Item) => string | null;
  empty: EmptyStateProps | ReactElement;
  skeleton?: ReactNode;
  /** Scrolls with the list, and stays while it loads, fails or is empty. */
  header?: ReactNode;
  /** Queries that `header` shows. A pull and Retry refetch them along with `query`. */
  headerQueries?: Pick<Loadable<unknown>, 'refetch'>[];
  /** Shows a failure as a compact card, for a list whose header leaves little room. */
  inline?: boolean;
  footer?: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
  onScroll?: FlashListProps<Item>['onScroll'];
}

const idOf = (item: unknown): string => (item as { id: string }).id;

// Left on, it would hide a new booking or order that arrives at the top of a list.
const KEEP_POSITION = { disabled: true };

/** A page's body as a list that refreshes by pulling and loads as it scrolls. */
export function PagedList<Item>(props: PagedListProps<Item>): ReactElement {
  const {
    query,
    items = query.data,
    keyOf = idOf,
    row,
    sectionOf,
    empty,
    skeleton,
    header,
    headerQueries = [],
    inline,
    footer,
    ...list
  } = props;
  const styles = useStyles();
  const margins = usePageMargins();
  const refetchAll: Loadable<unknown>['refetch'] = (options) =>
    Promise.all([query, ...headerQueries].map(({ refetch }) => refetch(options)));
  const refreshControl = usePullToRefresh(refetchAll);
  const emptyState = isValidElement(empty) ? empty : <EmptyState {...(empty as EmptyStateProps)} />;

  function titleAbove(item: Item, index: number): string | null | undefined {
    const previous = items?.[index - 1];
    const title = sectionOf?.(item);
    return previous && sectionOf?.(previous) === title ? null : title;
  }

  return (
    <FlashList
      {...list}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => {
        const title = titleAbove(item, index);
        return (
          // The key keeps a row's state, such as a pending write, from passing to another item.
          <Stack key={keyOf(item)} style={styles.block}>
            {title ? <SectionTitle title={title} /> : null}
            {row(item, index)}
          </Stack>
        );
      }}
      ListHeaderComponent={header ? <Stack style={styles.block}>{header}</Stack> : null}
      ListEmptyComponent={
        query.data ? (
          emptyState
        ) : (
          <NotLoaded query={query} skeleton={skeleton} inline={inline} onRetry={refetchAll} />
        )
      }
      ListFooterComponent={
        <Stack>
          <NextPage query={query} />
          {footer}
        </Stack>
      }
      onEndReached={() => query.hasNextPage && void query.fetchNextPage?.({ cancelRefetch: false })}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={KEEP_POSITION}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      tabIndex={0}
      contentContainerStyle={[margins, !inline && !items?.length && styles.filled]}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({
  block: { paddingBottom: space.m },
  filled: { flexGrow: 1 },
}));
