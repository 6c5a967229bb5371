export const TERMS_PAGE = {
  title: 'Terms of use',
  body: `
<p>Scanline Scout helps collectors find and catalog CRT televisions and monitors. "We" are the
operator of this server. By creating an account you accept these terms and the
<a href="privacy">privacy policy</a>.</p>

<h2>Your account</h2>
<p>You must be at least 16. Keep your password to yourself: you are responsible for what is done
with your account. You can <a href="delete-account">delete it</a> at any time.</p>

<h2>What you post</h2>
<p>Your finds, photos, comments and catalog edits remain yours. You allow us to store, resize and
show them as part of the service, and you allow other collectors to change and reuse what you add to
the catalog. Post only what you have the right to post.</p>

<h2>What is not allowed</h2>
<p>We have no tolerance for objectionable content or abusive behavior. Do not:</p>
<ul>
  <li>harass, threaten or impersonate anyone, or post hateful, sexual or illegal content;</li>
  <li>publish someone else's address or other private details;</li>
  <li>post spam, scams, false finds or false sightings, or vandalize the catalog;</li>
  <li>copy photos or text from other sites without permission;</li>
  <li>overload the service or try to get into other people's accounts.</li>
</ul>

<h2>Reports and blocking</h2>
<p>You can report content and block a person in the app. Moderators review reports. They can hide
content and ban accounts that break these terms.</p>

<h2>Listings and deals</h2>
<p>Listings come from other marketplaces and from collectors, and can be wrong or out of date. We
sell nothing and are no party to any deal. Check that a set is yours to take, and take care when you
meet someone.</p>

<h2>Safety</h2>
<p>CRTs are heavy, and can hold a lethal voltage long after they are unplugged. Catalog entries and
comments are written by collectors and are not repair advice.</p>

<h2>No warranty</h2>
<p>The service is free and comes as it is. As far as the law allows, we give no warranty and are not
liable for loss that comes from using it. We can change or end the service, and we publish changes to
these terms on this page.</p>`,
};
