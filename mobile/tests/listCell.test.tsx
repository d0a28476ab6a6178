import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { CardList } from '../src/components/CardList';
import { ListCell } from '../src/components/ListCell';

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
