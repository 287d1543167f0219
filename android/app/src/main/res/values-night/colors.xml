<resources>
    <color name="page">#0F172A</color>
</resources>
