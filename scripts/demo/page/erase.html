<!doctype html>
<meta charset="utf-8" />
<title>Sheaf demo</title>
<script src="erase.js"></script>
