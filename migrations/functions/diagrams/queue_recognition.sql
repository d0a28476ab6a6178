-- A new file makes all that was read from the old one untrue.
create or replace function queue_recognition() returns trigger language plpgsql security definer as $$
begin
    if new.sha256 is not null and new.sha256 is distinct from old.sha256 then
        delete from manual_readings where manual_id = new.id;
        delete from manual_scans where manual_id = new.id;
        delete from diagrams where manual_id = new.id;
        insert into manual_readings (manual_id, pages) values (new.id, new.pages);
    end if;
    return null;
end $$;

create or replace trigger queue_recognition after insert or update of sha256 on manuals
for each row execute function queue_recognition();
