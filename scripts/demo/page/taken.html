<!doctype html>
<meta charset="utf-8" />
<title>Sheaf demo</title>
<p>
  This address holds data that is not the demo’s. Choose another port:
  <code>npm run demo -- --port NUMBER</code>
</p>
