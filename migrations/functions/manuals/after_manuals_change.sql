create or replace function after_manuals_change() returns trigger
language plpgsql security definer as $$
declare
    ids bigint[];
    maker_ids bigint[];
begin
    if tg_op = 'INSERT' then
        select array_agg(id), array_agg(manufacturer_id) into ids, maker_ids from new_rows;
    elsif tg_op = 'DELETE' then
        select array_agg(manufacturer_id) into maker_ids from old_rows;
        delete from manual_terms where manual_id in (select id from old_rows);
    else
        -- A row that did not change in these columns appears twice.
        select array_agg(id), array_agg(manufacturer_id) into ids, maker_ids from (
            select id, manufacturer_id from (select * from new_rows union all select * from old_rows) versions
            group by id, manufacturer_id, title, type, listed having count(*) = 1
        ) changed;
    end if;
    if maker_ids is not null then
        perform refresh_manual_names(ids);
        perform count_manuals(maker_ids, array(select model_id from manual_models where manual_id = any(ids)));
    end if;
    return null;
end $$;
