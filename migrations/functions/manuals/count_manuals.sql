-- Rows are locked before they are counted, so that two changes at once each see the other's.
create or replace function count_manuals(maker_ids bigint[], model_ids bigint[]) returns void language sql as $$
    select from manufacturers where id = any(maker_ids) order by id for no key update;
    select from models where id = any(model_ids) order by id for no key update;
    update manufacturers maker
    set manual_count = (select count(*) from manuals where manufacturer_id = maker.id and listed)
    where id = any(maker_ids);
    update models model
    set manual_count = (
        select count(*) from manual_models mm join manuals m on m.id = mm.manual_id
        where mm.model_id = model.id and m.listed
    )
    where id = any(model_ids);
$$;
