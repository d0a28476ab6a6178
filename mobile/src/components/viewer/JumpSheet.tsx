import { type ReactElement, useState } from 'react';

import { viewer } from '../../i18n/viewer';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';

export interface JumpSheetProps {
    pages: number;
    onPick(page: number): void;
    onClose(): void;
}

export function JumpSheet({ pages, onPick, onClose }: JumpSheetProps): ReactElement {
    const [typed, setTyped] = useState('');
    const [isRefused, setIsRefused] = useState(false);

    function submit(): void {
        const page = /^\d+$/.test(typed.trim()) ? Number(typed) : 0;
        if (page >= 1 && page <= pages) onPick(page);
        else setIsRefused(true);
    }

    return (
        <Sheet visible title={viewer.goToPage} onClose={onClose}>
            <TextField
                label={viewer.pageNumber}
                value={typed}
                onChangeText={(text) => {
                    setTyped(text);
                    setIsRefused(false);
                }}
                onSubmitEditing={submit}
                submitBehavior="submit"
                inputMode="numeric"
                enterKeyHint="go"
                maxLength={6}
                autoFocus
                hint={viewer.pageRange(pages)}
                error={isRefused ? viewer.pageRange(pages) : undefined}
            />
            <Button title={viewer.go} onPress={submit} />
        </Sheet>
    );
}
