create or replace function after_manual_models_change() returns trigger
language plpgsql security definer as $$
declare
    changed manual_models[] := '{}';
begin
    if tg_op <> 'DELETE' then changed := array(select row(n.*)::manual_models from new_rows n); end if;
    if tg_op <> 'INSERT' then changed := changed || array(select row(o.*)::manual_models from old_rows o); end if;
    perform refresh_manual_names(array_agg(manual_id)), count_manuals('{}', array_agg(model_id)) from unnest(changed);
    return null;
end $$;
