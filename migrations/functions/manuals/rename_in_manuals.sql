-- EXCEPT, not a join: a join's plan is kept from a statement of one row, and is quadratic for the next of many.
create or replace function rename_in_manuals() returns trigger
language plpgsql security definer as $$
begin
    if tg_table_name = 'models' then
        perform refresh_manual_names(array(
            select manual_id from (select id, name, code from new_rows except select id, name, code from old_rows) renamed
            join manual_models on model_id = renamed.id
        ));
    else
        perform refresh_manual_names(array(
            select m.id from (select id, name from new_rows except select id, name from old_rows) renamed
            join manuals m on m.manufacturer_id = renamed.id
        ));
    end if;
    return null;
end $$;
