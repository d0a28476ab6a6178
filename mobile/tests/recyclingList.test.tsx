import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text, View } from 'react-native';

import { CardList } from '../src/components/CardList';
import { ListCell } from '../src/components/RecyclingList';

const listOf = (data: string[]) => <CardList data={data} renderItem={({ item }) => <Text>{item}</Text>} />;

test("a row's size that is reported after the list has become shorter is ignored", async () => {
    render(listOf(['a', 'b', 'c', 'd', 'e']));
    await screen.findByText('e');
    const lastCell = screen.UNSAFE_getAllByType(ListCell).find(({ props }) => props.index === 4)!;
    const [unguarded, reportLate] = [lastCell.props.onLayout, (lastCell.children[0] as any).props.onLayout];
    screen.rerender(listOf(['a']));

    const event = { nativeEvent: { layout: { x: 0, y: 0, width: 360, height: 120 } } };
    expect(() => unguarded(event)).toThrow('index out of bounds');
    act(() => reportLate(event));
    expect(screen.getByText('a')).toBeVisible();
});

test('what stands above a list does not move its rows, so no heading sticks before it reaches the top', async () => {
    const list = createRef<any>();
    render(
        <View>
            <Text>Filter</Text>
            <Text>Chips</Text>
            <CardList
                ref={list}
                data={['A', 'Alto', 'B', 'Buffalo']}
                stickyHeaderIndices={[0, 2]}
                renderItem={({ item, target }) => <Text testID={target}>{item}</Text>}
            />
        </View>
    );
    await screen.findByText('Buffalo');
    expect(list.current.getFirstItemOffset()).toBe(0);
    expect(await screen.findByTestId('StickyHeader')).toHaveTextContent('A');
});
