-- Naming a file, or setting the status back to waiting, has the file read.
create or replace function queue_manual() returns trigger language plpgsql as $$
begin
    if new.source_file is null then
        new.status = 'ready';
        new.problem = null;
    elsif new.source_file is distinct from old.source_file or new.status = 'waiting' then
        new.status = 'waiting';
        new.problem = null;
        perform pg_notify('manual_waiting', '');
    end if;
    return new;
end $$;
