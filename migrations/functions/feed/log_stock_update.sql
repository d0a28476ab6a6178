-- A stock file mostly repeats the figures that it gave last time. Those are logged together, as one confirmation.
create or replace function log_stock_update() returns trigger language plpgsql security definer as $$
declare
    latest timestamptz = (select max(updated_at) from new_rows);
    changed bigint[];
    first_confirmed bigint;
    last_confirmed bigint;
begin
    -- EXECUTE plans each time. A plan kept from a statement of one row would be quadratic for the next of many.
    execute '
        select array_agg(part_id) filter (where is_confirmed is not true),
            min(part_id) filter (where is_confirmed), max(part_id) filter (where is_confirmed)
        from (
            select part_id,
                n.quantity = o.quantity and n.expected_date is not distinct from o.expected_date
                    and n.updated_at = $1 and o.updated_at <= $1 as is_confirmed
            from new_rows n full join old_rows o using (part_id)
            offset 0
        ) written'
    into changed, first_confirmed, last_confirmed using latest;

    perform log_changes('stock', changed);
    if first_confirmed is not null then
        insert into catalogue_changes (kind, ids, confirmed_at)
        values ('confirmation', array[first_confirmed, last_confirmed], latest);
        notify catalogue_changed;
    end if;
    return null;
end $$;

create or replace trigger log_update after update on stock referencing old table as old_rows new table as new_rows
for each statement execute function log_stock_update();
