import { useState } from 'react';
import { ActivityIndicator, SectionList, View } from 'react-native';
import { CategoryIcon } from '@/components/diary/CategoryIcon';
import { ReadError } from '@/components/diary/ReadError';
import { useColors } from '@/components/ui/ColorScheme';
import { EmptyScreen } from '@/components/ui/EmptyState';
import { SearchInput } from '@/components/ui/SearchInput';
import { Heading, Text } from '@/components/ui/Text';
import { CATEGORIES } from '@/constants/categories';
import { useNames } from '@/hooks/data/useNames';
import { groupBy } from '@/lib/collections';
import { matchingNames } from '@/lib/diary/renaming';
import { NameRow } from './NameRow';
import { SettingsPage } from './SettingsPage';

const ROOM_FOR_A_TOAST = { paddingBottom: 80 };
const BEING_RECOUNTED = { opacity: 0.8 };
const ROWS_ON_A_SCREEN = 18;

const renderHeader = ({ section }) => (
	<View className="flex-row items-center gap-2 px-4 pb-1.5 pt-4">
		<CategoryIcon category={section.key} size={16} />
		<Heading variant="label">{CATEGORIES[section.key].label}</Heading>
	</View>
);

const renderRow = ({ item, index, section }) => (
	<NameRow item={item} isFirst={index === 0} isLast={index === section.data.length - 1} />
);

function NameList({ search }) {
	const query = useNames();
	const { muted } = useColors();
	if (query.isError) return <ReadError query={query} />;
	if (!query.data)
		return <ActivityIndicator aria-label="Counting names" color={muted} className="p-8" />;
	if (query.data.length === 0) {
		return (
			<EmptyScreen
				icon="pricetags-outline"
				title="No names yet"
				detail="The names that you log appear here, to correct or merge."
			/>
		);
	}
	const names = matchingNames(query.data, search);
	if (names.length === 0)
		return <EmptyScreen icon="search-outline" title="No names match" detail="Try fewer letters." />;

	return (
		<SectionList
			key={search}
			aria-busy={query.isFetching}
			style={query.isFetching && BEING_RECOUNTED}
			sections={[...groupBy(names, ({ category }) => category)].map(([key, data]) => ({
				key,
				data,
			}))}
			keyExtractor={({ name }) => name}
			renderItem={renderRow}
			renderSectionHeader={renderHeader}
			ListHeaderComponent={
				<Text variant="secondary" className="px-4">
					Tap a name to correct it in every entry, or to merge it with another.
				</Text>
			}
			stickySectionHeadersEnabled={false}
			initialNumToRender={ROWS_ON_A_SCREEN}
			keyboardDismissMode="on-drag"
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={ROOM_FOR_A_TOAST}
		/>
	);
}

export function NamesScreen() {
	const [search, setSearch] = useState('');
	return (
		<SettingsPage title="Names">
			<SearchInput label="Search names" value={search} className="mx-4 mb-2" onChange={setSearch} />
			<NameList search={search} />
		</SettingsPage>
	);
}
