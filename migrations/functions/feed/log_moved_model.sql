-- A copy of chosen makers holds the parts that fit their models, so a model takes its parts along to its new maker.
create or replace function log_moved_model() returns trigger language plpgsql security definer as $$
begin
    perform log_changes('parts', array(select part_id from part_models where model_id = new.id));
    return null;
end $$;

create or replace trigger log_move after update of manufacturer_id on models
for each row when (new.manufacturer_id <> old.manufacturer_id) execute function log_moved_model();
