-- gen_random_uuid() is core PostgreSQL's secure source. Two of them give 244 random bits to draw 128 from.
CREATE FUNCTION random_128_bits() RETURNS text LANGUAGE sql VOLATILE
RETURN left(encode(sha256(uuid_send(gen_random_uuid()) || uuid_send(gen_random_uuid())), 'hex'), 32);
--> statement-breakpoint
-- Makes or replaces one code with its salt and pass. It differs from the request's other code and from
-- the one it replaces. Wrong entries and a running lock stay.
CREATE FUNCTION issue_code(for_request uuid, for_handover handover) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  digits char(4);
BEGIN
  LOOP
    digits := lpad((('x' || left(random_128_bits(), 15))::bit(60)::bigint % 10000)::text, 4, '0');
    EXIT WHEN NOT EXISTS (SELECT FROM handover_codes WHERE request_id = for_request AND code = digits);
  END LOOP;
  INSERT INTO handover_codes (request_id, handover, code, salt, pass_token)
  VALUES (for_request, for_handover, digits, random_128_bits(), random_128_bits())
  ON CONFLICT (request_id, handover)
  DO UPDATE SET code = excluded.code, salt = excluded.salt, pass_token = excluded.pass_token;
END $$;
--> statement-breakpoint
-- The whole award. It changes nothing unless `refusal` comes back null.
CREATE FUNCTION award_bid(
  chosen_bid uuid, seen_version integer, by_vendor uuid, moment timestamptz, job_cap integer,
  OUT refusal text, OUT awarded_request uuid, OUT winner uuid, OUT losers uuid[]
) LANGUAGE plpgsql AS $$
DECLARE
  request record;
  bid bids;
  courier record;
BEGIN
  SELECT id, status, bidding_closes_at INTO request FROM requests
  WHERE id = (SELECT request_id FROM bids WHERE id = chosen_bid) AND vendor_id = by_vendor
  FOR NO KEY UPDATE;
  IF NOT FOUND THEN
    refusal := 'not_found';
    RETURN;
  END IF;
  awarded_request := request.id;

  -- Every change to a bid holds its request's lock, so what is read from here on stays true.
  SELECT * INTO bid FROM bids WHERE id = chosen_bid;
  SELECT active_jobs, deleted_at INTO courier FROM profiles WHERE id = bid.operator_id FOR NO KEY UPDATE;
  refusal := CASE
    WHEN request.status <> 'open' OR request.bidding_closes_at <= moment THEN 'request_not_open'
    WHEN bid.status <> 'pending' OR courier.deleted_at IS NOT NULL THEN 'bid_unavailable'
    WHEN bid.version <> seen_version THEN 'bid_changed'
    WHEN courier.active_jobs >= job_cap THEN 'at_capacity'
  END;
  IF refusal IS NOT NULL THEN
    RETURN;
  END IF;

  winner := bid.operator_id;
  UPDATE bids SET status = 'accepted', updated_at = moment WHERE id = bid.id;
  WITH rejected AS (
    UPDATE bids SET status = 'rejected', updated_at = moment
    WHERE request_id = request.id AND status = 'pending' RETURNING operator_id
  )
  SELECT coalesce(array_agg(operator_id), '{}') INTO losers FROM rejected;
  UPDATE requests
  SET status = 'awarded', awarded_bid_id = bid.id, operator_id = bid.operator_id, agreed_amount = bid.amount,
    awarded_at = moment, updated_at = moment
  WHERE id = request.id;
  PERFORM issue_code(request.id, 'pickup'), issue_code(request.id, 'delivery');
  INSERT INTO status_events (request_id, kind, from_status, to_status, actor_id, at, occurred_at)
  VALUES (request.id, 'awarded', 'open', 'awarded', by_vendor, moment, moment);
END $$;
