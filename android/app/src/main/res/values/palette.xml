<resources>
    <color name="accent">#0A6F6B</color>
    <color name="page">#F0F2F3</color>
</resources>
