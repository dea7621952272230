<resources>
    <color name="brand">#2B6CB0</color>
    <color name="page">#F7FAFC</color>
    <color name="ic_launcher_background">#2B6CB0</color>
</resources>
