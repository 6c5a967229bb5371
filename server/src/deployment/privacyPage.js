// Each statement describes the code. Change it together with the behavior.
export const PRIVACY_PAGE = {
  title: 'Privacy policy',
  body: `
<p>You can browse Scanline Scout without an account. The app has no advertising or analytics, and we
don't sell your data. "We" are the operator of this server.</p>

<h2>What everyone can see</h2>
<ul>
  <li>Your username, beside what you post.</li>
  <li>Your public finds, sightings, purchases and sales, with their dates, notes, photos, links and
  asking prices. A position is rounded to about 1 km, or shown as its town.</li>
  <li>Your comments and catalog edits.</li>
</ul>

<h2>What we store and don't publish</h2>
<ul>
  <li>Your email address, a hash of your password, the public keys of your passkeys, and your
  sessions and points.</li>
  <li>Your home: a postal code, a town, or a position rounded to about 1 km.</li>
  <li>Your favorites, saved searches, notification settings and the people you have blocked.</li>
  <li>Your Activity and when you read it, for 90 days.</li>
  <li>The exact position of your finds, unless you send it to someone in a message.</li>
  <li>Your private sets, and your collection's prices paid, serial numbers and other details. We keep
  the rows that you import from a spreadsheet, but not the file.</li>
  <li>Your messages. They aren't end-to-end encrypted. A moderator sees one only when its recipient
  reports it.</li>
  <li>Your reports, which moderators see with your username, and their actions on your content.</li>
  <li>Your phone's push address, if you allow notifications.</li>
</ul>

<h2>Location and photos</h2>
<p>The app reads your location only with your permission and only while you use it. To search nearby,
it sends our server a position rounded to about 1 km, which we store only as your home or in a search
that you save. To place a find or a sighting, it can send the exact position. Of a sighting's place we
keep only the town.</p>
<p>Location data and other metadata are removed from photos. Anyone who has a photo's address, which
can't be guessed, can open that photo, even if its set is private. The app reads your clipboard only
when you tap Paste.</p>

<h2>Logs</h2>
<p>The server logs each request's time, path and result, without your IP address, search terms or
position. To limit abuse, it counts some requests under a hash of your account, email address or IP
address, and deletes each count soon after it expires.</p>

<h2>Other services</h2>
<ul>
  <li>Apple or Google delivers push notifications and draws the map, and so learns which area you
  look at. A notification can hold a username, a set and the start of a message or comment. Apple can
  read it. On Android it is encrypted.</li>
  <li>Google's Firebase Crashlytics receives crash reports, with your phone's model, its system
  version and an installation id.</li>
  <li>Our email provider delivers the codes and notices that we send you.</li>
  <li>A listing's photos load from its marketplace, which sees your IP address. So does any site whose
  link you open.</li>
</ul>

<h2>On your phone</h2>
<p>The app keeps your session in encrypted storage. It also keeps your settings, home, recent
searches and drafts, and a copy of what you viewed recently so that it works offline. A guest's home
is stored only there.</p>

<h2>Keeping and deleting your data</h2>
<p>We keep your data until you delete it. You can change your email address and password, and export
your collection, in the app. You can delete your account in your Profile or
<a href="delete-account">on the web</a>.</p>
<ul>
  <li>That deletes everything under "What we store and don't publish" at once, except reports and
  moderators' actions, which stay without your name. Your conversations are deleted for the other
  member too.</li>
  <li>What you published stays without your name. You can choose to delete your photos and comments
  too.</li>
  <li>Text of yours that was reported stays in that report until a moderator resolves it.</li>
  <li>A photo that you uploaded but never saved is deleted within a day.</li>
  <li>Backups keep deleted data until they are replaced.</li>
</ul>`,
};
