<!doctype html>
<meta charset="utf-8" />
<meta name="theme-color" content="" />
<div id="root"></div>
<script type="module" src="./page.web.js"></script>
