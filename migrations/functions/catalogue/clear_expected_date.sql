-- When a part on order comes into stock, the order has arrived. Its date must not return when the part next sells out.
create or replace function clear_expected_date() returns trigger language plpgsql as $$
begin
    new.expected_date = null;
    return new;
end $$;

create or replace trigger restock before update on stock
for each row when (old.quantity = 0 and new.quantity > 0 and new.expected_date = old.expected_date)
execute function clear_expected_date();
