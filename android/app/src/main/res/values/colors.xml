<resources>
    <color name="page">#c8dad3</color>
    <color name="accent">#0f7a72</color>
    <color name="icon_ground">#0f7a72</color>
</resources>
