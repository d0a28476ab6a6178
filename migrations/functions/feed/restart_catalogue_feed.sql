-- Has every copy of the catalogue start afresh, for a change that the triggers could not list.
create or replace function restart_catalogue_feed() returns void language sql as $$
    insert into catalogue_changes (kind) values ('everything');
    notify catalogue_changed;
$$;
