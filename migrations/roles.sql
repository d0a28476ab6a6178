-- The roles. An administrator makes them through setup.sql; the embedded database runs this itself.
do $$
begin
    -- Owns the database and runs migrations, imports and jobs. DATABASE_URL signs in as this role.
    if not exists (select from pg_roles where rolname = 'spares_owner') then
        create role spares_owner login;
    end if;
    -- Serves requests, under row-level security.
    if not exists (select from pg_roles where rolname = 'spares_app') then
        create role spares_app nologin;
    end if;
    -- The admin console's login. It can change the catalogue and cannot read customers' data.
    if not exists (select from pg_roles where rolname = 'catalogue_editor') then
        create role catalogue_editor login;
    end if;
    if not pg_has_role('spares_owner', 'spares_app', 'member') then
        grant spares_app to spares_owner;
    end if;
end $$;
