-- Deleting an account leaves only the reference, closed. The agent's note goes too, as it may name the customer.
create or replace function scrub_request() returns trigger language plpgsql as $$
begin
    new.status = 'closed';
    new.revision = 0;
    new.outcome = null;
    new.assignee_id = null;
    new.agent_note = null;
    new.manufacturer = '';
    new.model = '';
    new.serial = null;
    new.description = '';
    new.quantity = null;
    new.contact_pref = null;
    new.phone = null;
    new.photo_urls = '{}';
    new.identified_part_id = null;
    new.list_id = null;
    new.list_name = '';
    new.snapshot = '[]';
    return new;
end $$;
