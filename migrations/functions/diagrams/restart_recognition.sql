-- A reading that is waiting starts from the first page, on whichever node is free.
create or replace function restart_recognition() returns trigger language plpgsql as $$
begin
    new.pages_read = 0;
    new.problem = null;
    new.claim_key = null;
    new.claimed_until = null;
    notify recognition_waiting;
    return new;
end $$;

create or replace trigger restart before insert or update of status on manual_readings
for each row when (new.status = 'waiting') execute function restart_recognition();
