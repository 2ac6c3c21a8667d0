-- What must never happen, even through a faulty query.
CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '%', TG_ARGV[0] USING ERRCODE = 'integrity_constraint_violation';
END $$;
--> statement-breakpoint
CREATE TRIGGER log_is_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON status_events
FOR EACH STATEMENT EXECUTE FUNCTION refuse_change('The status log cannot be changed');
--> statement-breakpoint
CREATE TRIGGER role_is_fixed BEFORE UPDATE OF role ON profiles
FOR EACH ROW WHEN (OLD.role <> NEW.role) EXECUTE FUNCTION refuse_change('A role cannot be changed');
--> statement-breakpoint
CREATE TRIGGER settled_bid_is_fixed BEFORE UPDATE OR DELETE ON bids
FOR EACH ROW WHEN (OLD.status <> 'pending') EXECUTE FUNCTION refuse_change('Only a pending bid can be changed');
--> statement-breakpoint
CREATE TRIGGER award_is_fixed BEFORE UPDATE OF awarded_bid_id, operator_id, agreed_amount, currency ON requests
FOR EACH ROW WHEN (
  OLD.awarded_bid_id IS NOT NULL
  AND (OLD.awarded_bid_id, OLD.operator_id, OLD.agreed_amount, OLD.currency)
    IS DISTINCT FROM (NEW.awarded_bid_id, NEW.operator_id, NEW.agreed_amount, NEW.currency)
) EXECUTE FUNCTION refuse_change('The winner and the agreed price cannot be changed');
--> statement-breakpoint
CREATE TRIGGER terms_are_fixed BEFORE UPDATE OF
  reference, vendor_id, pickup_address, dropoff_address, recipient_name, description, size, pickup_from, deliver_by
ON requests FOR EACH ROW WHEN (OLD.status <> 'open')
EXECUTE FUNCTION refuse_change('Only an open request can be edited');
--> statement-breakpoint
-- An accept names a version, so that version must stand for one set of terms.
CREATE TRIGGER new_terms_are_a_new_version BEFORE UPDATE OF amount, pickup_eta, delivery_eta, note ON bids
FOR EACH ROW WHEN (
  NEW.version <= OLD.version
  AND (OLD.amount, OLD.pickup_eta, OLD.delivery_eta, OLD.note)
    IS DISTINCT FROM (NEW.amount, NEW.pickup_eta, NEW.delivery_eta, NEW.note)
) EXECUTE FUNCTION refuse_change('A bid with new terms needs a new version');
--> statement-breakpoint
CREATE TRIGGER end_is_final BEFORE UPDATE OF status, ended_at, proof_photo_path, failure_reason, cancel_reason
ON requests FOR EACH ROW WHEN (OLD.ended_at IS NOT NULL)
EXECUTE FUNCTION refuse_change('An ended request cannot be changed');
--> statement-breakpoint
CREATE FUNCTION check_award() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM bids
  WHERE id = NEW.awarded_bid_id AND request_id = NEW.id AND operator_id = NEW.operator_id
    AND amount = NEW.agreed_amount AND status = 'accepted';
  IF NOT FOUND THEN
    RAISE EXCEPTION 'An award must match its accepted bid' USING ERRCODE = 'integrity_constraint_violation';
  END IF;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER award_matches_bid BEFORE UPDATE OF awarded_bid_id ON requests
FOR EACH ROW WHEN (OLD.awarded_bid_id IS NULL AND NEW.awarded_bid_id IS NOT NULL) EXECUTE FUNCTION check_award();
--> statement-breakpoint
CREATE FUNCTION check_acceptance() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM requests WHERE id = NEW.request_id AND awarded_bid_id = NEW.id;
  IF NOT FOUND THEN
    RAISE EXCEPTION 'An accepted bid must have its award' USING ERRCODE = 'integrity_constraint_violation';
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
-- Checked at commit, because the award accepts the bid first.
CREATE CONSTRAINT TRIGGER bid_matches_award AFTER INSERT OR UPDATE OF status ON bids DEFERRABLE INITIALLY DEFERRED
FOR EACH ROW WHEN (NEW.status = 'accepted') EXECUTE FUNCTION check_acceptance();
--> statement-breakpoint
CREATE FUNCTION count_jobs() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE profiles
  SET active_jobs = active_jobs + CASE WHEN NEW.ended_at IS NULL THEN 1 ELSE -1 END,
    completed_jobs = completed_jobs + (NEW.status = 'delivered')::integer
  WHERE id = NEW.operator_id;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER jobs_are_counted AFTER UPDATE OF status ON requests
FOR EACH ROW WHEN (NEW.operator_id IS NOT NULL AND OLD.stage <> NEW.stage) EXECUTE FUNCTION count_jobs();
--> statement-breakpoint
ALTER TABLE rate_limits SET UNLOGGED;
