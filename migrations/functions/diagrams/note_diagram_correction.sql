-- An editor's change outlives a second reading, and reaches the phones that have downloaded the manual.
create or replace function note_diagram_correction() returns trigger language plpgsql security definer as $$
declare
    changed bigint = coalesce(to_jsonb(new) ->> 'diagram_id', to_jsonb(new) ->> 'id');
begin
    if tg_table_name = 'diagram_marks' then
        if new.active and not exists (select from diagram_rows where diagram_id = changed and label = new.label) then
            raise check_violation using message = format('This drawing''s table has no item "%s".', new.label);
        end if;
    end if;
    update manuals set content_version = content_version + 1
    where id = (select manual_id from diagrams where id = changed);
    update diagrams set corrected = true where id = changed;
    return null;
end $$;

create or replace trigger corrected after update of title, active on diagrams
for each row execute function note_diagram_correction();
create or replace trigger corrected after update on diagram_rows
for each row execute function note_diagram_correction();
create or replace trigger corrected after update on diagram_marks
for each row execute function note_diagram_correction();
create or replace trigger added after insert on diagram_marks
for each row when (new.added_by_editor) execute function note_diagram_correction();
