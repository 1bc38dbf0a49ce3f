<resources>
    <color name="page">#0e1817</color>
    <color name="accent">#6fd0c5</color>
</resources>
