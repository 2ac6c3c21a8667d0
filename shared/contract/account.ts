import { z } from "zod";
import { ROLES } from "../rules/lifecycle";
import { email, newPassword, password, profileFields, VEHICLES } from "../rules/profile";
import { optionalText } from "../rules/text";
import { id, time } from "./common";
import { route } from "./route";

/** What others may know of someone. `phone` is there only between the two parties of an awarded job. */
export const Party = z.object({
  id,
  display_name: z.string(),
  business_name: z.string(),
  vehicle_type: z.enum(VEHICLES).nullable(),
  rating_avg: z.number().nullable(),
  rating_count: z.int(),
  completed_jobs: z.int(),
  phone: z.string().nullish(),
});
export type Party = z.output<typeof Party>;

export const Profile = Party.extend({
  role: z.enum(ROLES),
  email: z.string(),
  phone: z.string(),
  base_city: z.string(),
  base_lat: z.number(),
  base_lng: z.number(),
  country: z.string(),
  time_zone: z.string(),
  currency: z.string(),
  push_id: z.string().nullable(),
  notify_bids: z.boolean(),
  notify_jobs: z.boolean(),
  created_at: time,
});
export type Profile = z.output<typeof Profile>;

const Session = z.object({ token: z.string(), profile: Profile.nullable() });

export const accountRoutes = {
  signUp: route({
    method: "post",
    path: "/auth/sign-up",
    summary: "Create an account",
    access: "public",
    body: z.object({ email, password: newPassword }),
    output: Session,
    creates: true,
  }),
  signIn: route({
    method: "post",
    path: "/auth/sign-in",
    summary: "Start a session",
    access: "public",
    body: z.object({ email, password }),
    output: Session,
  }),
  signOut: route({ method: "post", path: "/auth/sign-out", summary: "End this session", access: "account" }),
  changePassword: route({
    method: "post",
    path: "/auth/password",
    summary: "Change the password and end every other session",
    access: "account",
    body: z.object({ password, new_password: newPassword }),
  }),
  createProfile: route({
    method: "post",
    path: "/profile",
    summary: "Choose a role and set up the profile",
    access: "account",
    body: profileFields,
    output: Profile,
    creates: true,
  }),
  getProfile: route({
    method: "get",
    path: "/profile",
    summary: "Your profile; 404 before role setup",
    access: "account",
    output: Profile,
  }),
  editProfile: route({
    method: "patch",
    path: "/profile",
    summary: "Change anything but the role",
    access: "profile",
    body: profileFields
      .extend({ push_id: optionalText(300), notify_bids: z.boolean(), notify_jobs: z.boolean() })
      .partial(),
    output: Profile,
  }),
  deleteAccount: route({
    method: "delete",
    path: "/account",
    summary: "Remove the sign-in and anonymise the profile",
    access: "account",
    body: z.object({ password }),
  }),
};
