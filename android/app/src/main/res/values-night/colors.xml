<resources>
    <color name="brand">#8FBFF0</color>
    <color name="page">#0F1620</color>
</resources>
