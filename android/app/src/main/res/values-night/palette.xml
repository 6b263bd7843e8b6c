<resources>
    <color name="accent">#4FD1C5</color>
    <color name="page">#101516</color>
</resources>
