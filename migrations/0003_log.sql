-- The status log's hash chain. Changing an encoding here would break every stored chain.
CREATE FUNCTION epoch_ms(moment timestamptz) RETURNS bigint LANGUAGE sql STABLE
RETURN (extract(epoch FROM moment) * 1000)::bigint;
--> statement-breakpoint
CREATE FUNCTION digest_of(fields json) RETURNS text LANGUAGE sql STABLE
RETURN encode(sha256(convert_to(fields::text, 'UTF8')), 'hex');
--> statement-breakpoint
-- What a receipt prints of a request, and never a code or a phone.
CREATE FUNCTION request_facts(request requests) RETURNS text LANGUAGE plpgsql STABLE AS $$
DECLARE
  proof_digest text;
BEGIN
  IF request.proof_photo_path IS NOT NULL THEN
    SELECT encode(sha256(content), 'hex') INTO proof_digest FROM photos WHERE path = request.proof_photo_path;
  END IF;
  RETURN digest_of(json_build_array(
    request.reference, request.vendor_id, request.operator_id, request.pickup_address, request.dropoff_address,
    request.recipient_name, request.description, request.size, request.agreed_amount::text, request.currency,
    epoch_ms(request.pickup_from), epoch_ms(request.deliver_by), epoch_ms(request.awarded_at),
    epoch_ms(request.picked_up_at), epoch_ms(request.ended_at), request.failure_reason, request.cancel_reason,
    proof_digest
  ));
END $$;
--> statement-breakpoint
CREATE FUNCTION event_hash(previous_hash text, entry status_events) RETURNS text LANGUAGE sql STABLE
RETURN digest_of(json_build_array(
  previous_hash, (entry).request_id, (entry).position, (entry).kind, (entry).from_status, (entry).to_status,
  (entry).actor_id, epoch_ms((entry).at), epoch_ms((entry).occurred_at), (entry).note, (entry).facts
));
--> statement-breakpoint
-- Writers hold the request's row lock and change the request first, so the entry seals what it became.
CREATE FUNCTION chain_event() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  previous record;
BEGIN
  SELECT position, hash INTO previous FROM status_events
  WHERE request_id = NEW.request_id ORDER BY position DESC LIMIT 1;
  NEW.position := coalesce(previous.position, 0) + 1;
  SELECT request_facts(requests) INTO NEW.facts FROM requests WHERE id = NEW.request_id;
  NEW.hash := event_hash(previous.hash, NEW);
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER log_is_chained BEFORE INSERT ON status_events FOR EACH ROW EXECUTE FUNCTION chain_event();
